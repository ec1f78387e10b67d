import {createTestServices} from '../../test/support/createTestServices';
import {createMeasurementFixture, seedItem, seedProject} from '../../test/support/fixtures';
import {createStore} from './createStore';
import {closeEditorSession, deleteDraft, importPhoto, writeDraft} from './editor.thunks';
import {deleteItem, readItem, saveItem} from './item.thunks';
import {selectProjectItems, selectProjects} from './library.slice';
import {deleteProject} from './project.thunks';

const OPERATIONS = {
  keyValueStorage: ['getMany', 'setMany', 'removeMany'],
  fileSystem: ['importFile', 'writeFile', 'listDirectory', 'deletePath'],
};

const OLD_ITEM = {
  title: 'Old',
  valuesMm: [1000],
  photo: 'file:///tmp/seed.jpg',
  thumbnail: 'thumbnail',
};
const NEW_ITEM = {
  title: 'New',
  valuesMm: [1000, 2000],
  photo: 'file:///tmp/new.jpg',
  thumbnail: 'new thumbnail',
};

async function openStore(services) {
  const storePromise = createStore(services);
  await jest.runAllTimersAsync();
  return storePromise;
}

/** Simulates a kill: the operation at `failureIndex` and every later one has no effect. */
function interruptAt(services, failureIndex) {
  let operationCount = 0;
  const spies = Object.entries(OPERATIONS).flatMap(([serviceName, methodNames]) =>
    methodNames.map(methodName => {
      const service = services[serviceName];
      const runOperation = service[methodName].bind(service);
      return jest.spyOn(service, methodName).mockImplementation((...parameters) => {
        operationCount += 1;
        return operationCount > failureIndex
          ? Promise.reject(new Error('Killed'))
          : runOperation(...parameters);
      });
    }),
  );
  return {
    wasInterrupted: () => operationCount > failureIndex,
    restoreServices: () => spies.forEach(spy => spy.mockRestore()),
  };
}

/** Restarts, and returns each project's items with their content and files, by project name. */
async function readStateAfterRestart(services) {
  const store = await openStore(services);
  const state = {};
  for (const project of selectProjects(store.getState())) {
    state[project.name] = [];
    for (const item of selectProjectItems(store.getState(), project.id)) {
      const {document} = await store.dispatch(readItem(item.id));
      state[project.name].push({
        title: item.title,
        valuesMm: document.content.readings.map(reading => reading.valueMm),
        photo: services.fileSystem.files.get(item.photoPath),
        thumbnail: services.fileSystem.files.get(item.thumbnailPath),
      });
    }
  }
  return state;
}

/** Runs `action` once per possible interruption and once to the end. Returns the distinct resulting states. */
async function collectOutcomes(action) {
  const outcomes = new Set();
  for (let failureIndex = 0; ; failureIndex += 1) {
    const services = createTestServices();
    const project = await seedProject(services, {name: 'Kitchen'});
    const item = await seedItem(services, project, {
      title: 'Old',
      content: createMeasurementFixture([1000]),
      hasPhoto: true,
    });
    const {dispatch} = await openStore(services);

    const {wasInterrupted, restoreServices} = interruptAt(services, failureIndex);
    await action(dispatch, item).catch(error => expect(error.message).toBe('Killed'));
    restoreServices();

    outcomes.add(JSON.stringify(await readStateAfterRestart(services)));
    if (!wasInterrupted()) {
      return [...outcomes].map(json => JSON.parse(json));
    }
  }
}

beforeEach(() => jest.useFakeTimers());

it('leaves the item whole in its old or new state wherever Save is interrupted', async () => {
  const outcomes = await collectOutcomes(async (dispatch, {id: itemId, projectId}) => {
    const photoPath = await dispatch(importPhoto(itemId, 'file:///tmp/new.jpg'));
    const document = {title: 'New', photoPath, content: createMeasurementFixture([1000, 2000])};
    await dispatch(writeDraft({itemId, projectId: null, unitSystem: 'metric', document}));
    await dispatch(
      saveItem({
        itemId,
        projectId,
        unitSystem: 'metric',
        document,
        thumbnailBase64: 'new thumbnail',
      }),
    );
    await dispatch(deleteDraft(itemId));
    await dispatch(closeEditorSession(itemId));
  });

  expect(outcomes).toEqual([{Kitchen: [OLD_ITEM]}, {Kitchen: [NEW_ITEM]}]);
});

it('leaves the item whole or absent wherever its deletion is interrupted', async () => {
  const outcomes = await collectOutcomes((dispatch, item) => dispatch(deleteItem(item)));

  expect(outcomes).toEqual([{Kitchen: [OLD_ITEM]}, {Kitchen: []}]);
});

it('leaves no item without its project wherever a project deletion is interrupted', async () => {
  const outcomes = await collectOutcomes((dispatch, item) =>
    dispatch(deleteProject(item.projectId)),
  );

  expect(outcomes).toEqual([{Kitchen: [OLD_ITEM]}, {Kitchen: []}, {}]);
});
