import {fireEvent, screen} from '@testing-library/react-native';
import {
  getReadingRows,
  openNewMeasurement,
  openSavedItem,
  saveToProject,
  typeReading,
} from './support/editor';
import {readStoredRecords} from './support/fixtures';
import {advanceTime, pressButton, pressControl, typeText} from './support/interactions';

function isEditorOpen() {
  return screen.queryByRole('button', {name: 'Export'}) !== null;
}

function getStoredReadingCounts(services) {
  return readStoredRecords(services, 'content').map(content => content.readings.length);
}

describe('a new item opened from Home', () => {
  let services;

  beforeEach(async () => {
    services = await openNewMeasurement();
    await typeReading('2');
  });

  it('is not stored before Save', () => {
    expect(readStoredRecords(services, 'item')).toEqual([]);
  });

  it('saves into a project created in the picker', async () => {
    await pressButton('Save');
    await pressButton('New project');
    await typeText('Project name', 'Loft');
    await pressButton('Create project');
    await advanceTime();

    const loft = readStoredRecords(services, 'project').find(({name}) => name === 'Loft');
    expect(readStoredRecords(services, 'item')).toMatchObject([{projectId: loft.id}]);
  });

  it('stays one item after a second Save', async () => {
    await saveToProject('Kitchen');
    await typeReading('3');

    await pressButton('Save');

    expect(getStoredReadingCounts(services)).toEqual([2]);
  });

  it('closes after Save in the leave sheet and a choice of project', async () => {
    await pressButton('Back');

    await saveToProject('Kitchen');

    expect(getStoredReadingCounts(services)).toEqual([1]);
    expect(isEditorOpen()).toBe(false);
  });
});

describe('a saved item with an unsaved reading', () => {
  let services;

  beforeEach(async () => {
    ({services} = await openSavedItem());
    await typeReading('2');
  });

  it('writes content, summary and project in one transaction', async () => {
    const setMany = jest.spyOn(services.keyValueStorage, 'setMany');

    await pressButton('Save');

    const writtenKinds = setMany.mock.calls.map(([entries]) =>
      Object.keys(entries).map(key => key.split(':')[0]),
    );
    expect(writtenKinds).toEqual([['item', 'project', 'content']]);
  });

  it('saves once on a double tap', async () => {
    const setMany = jest.spyOn(services.keyValueStorage, 'setMany');
    const saveButton = screen.getByRole('button', {name: 'Save'});

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(setMany).toHaveBeenCalledTimes(1);
  });

  it('saves although the thumbnail capture fails', async () => {
    services.viewCapture.captureView.mockRejectedValueOnce(new Error('Capture failed'));

    await pressButton('Save');

    expect(getStoredReadingCounts(services)).toEqual([2]);
  });

  it('stays open and says so if the write fails while leaving', async () => {
    jest.spyOn(services.keyValueStorage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));

    await pressButton('Back');
    await pressButton('Save');

    expect(screen.getByText(/^Not saved\. Your work is still here/)).toBeOnTheScreen();
    expect(getReadingRows()).toHaveLength(2);
  });

  it('stays open on Keep editing', async () => {
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(getReadingRows()).toHaveLength(2);
  });

  it('closes without saving on Discard', async () => {
    await pressButton('Back');

    await pressButton('Discard');

    expect(isEditorOpen()).toBe(false);
    expect(getStoredReadingCounts(services)).toEqual([1]);
  });

  it('closes without a question once the edit is undone', async () => {
    await pressButton('Undo');

    await pressButton('Back');

    expect(isEditorOpen()).toBe(false);
  });
});

it.each([
  ['Save', 'There’s nothing to save yet.'],
  ['Export', 'There’s nothing to export yet.'],
])(
  'explains why %s does nothing for an untouched new item',
  async (buttonName, expectedMessage) => {
    await openNewMeasurement();

    await pressButton(buttonName);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  },
);

it('does not count a unit toggle as an edit', async () => {
  await openSavedItem();
  await pressControl('radio', 'ft-in');

  await pressButton('Back');

  expect(isEditorOpen()).toBe(false);
});

it('stores the unit system at the next Save', async () => {
  const {services} = await openSavedItem();
  await pressControl('radio', 'ft-in');

  await pressButton('Save');

  expect(readStoredRecords(services, 'item')).toMatchObject([{unitSystem: 'imperial'}]);
});

it('stores a title typed in the header', async () => {
  const {services} = await openSavedItem();
  await pressButton('Rename Hall doors');
  await typeText('Title', 'Landing');
  await pressButton('Done');

  await pressButton('Save');

  expect(readStoredRecords(services, 'item')).toMatchObject([{title: 'Landing'}]);
});

describe('an item of a disabled add-on', () => {
  beforeEach(() => openSavedItem({}, {enabledAddOns: ['roomplan']}));

  it.each(['Save', 'Enter manually', 'Options for reading 1', 'Add photo'])(
    'has no %s button',
    name => {
      expect(screen.queryByRole('button', {name})).toBeNull();
    },
  );

  it('becomes editable once the add-on is enabled through the banner', async () => {
    await pressButton('Settings');
    await pressControl('switch', 'Measurements');
    await pressButton('Back');

    expect(screen.getByRole('button', {name: 'Enter manually'})).toBeOnTheScreen();
  });
});
