import {getItemFigures} from '../../src/domain/getItemFigures';
import type {Item, ItemContent} from '../../src/domain/item';
import type {MeasurementContent} from '../../src/domain/measurement/measurementContent';
import type {Project} from '../../src/domain/project';
import type {QuantityInputs} from '../../src/domain/quantities/quantityInputs';
import type {AppServices} from '../../src/services/AppServices';
import {openRepository} from '../../src/services/storage/openRepository';
import {createId} from '../../src/utils/createId';
import {captureThumbnail} from './captureThumbnail';
import samplePhotoUrl from './kitchen.jpg';
import {SAMPLE_MARKUP} from './sampleMarkup';
import {createKitchenDinerRoom, createUtilityRoom} from './sampleRooms';
import {writeSettings} from './writeSettings';

const DOOR_LENGTHS_MM = {
  'Door width': 762,
  'Door height': 1981,
  'Frame depth': 108,
  'Hall width': 2418,
};

const KITCHEN_QUANTITY_INPUTS: QuantityInputs = {
  ceilingHeight: {valueMm: 2400, entryUnitSystem: null},
  flooring: {wastePct: 10, packCoverageMm2: 2_220_000},
  paint: {coatCount: 2, coverageMm2PerLitre: 12_000_000},
};

function createDoorMeasurements(): MeasurementContent {
  return {
    type: 'measurement',
    readings: Object.entries(DOOR_LENGTHS_MM).map(([label, valueMm]) => ({
      id: createId(),
      valueMm,
      label,
      source: 'laser',
      deviceId: null,
      entryUnitSystem: null,
    })),
  };
}

/** Stores a project with items of every type and enables every add-on. Takes effect at the next launch. */
export async function loadSampleJob(services: AppServices): Promise<void> {
  const {repository} = await openRepository(services);
  const now = new Date().toISOString();
  const project: Project = {
    id: createId(),
    name: '14 Alder Road',
    address: '14 Alder Road, ground floor',
    notes: 'New floor throughout. Repaint the kitchen diner.',
    createdAt: now,
    updatedAt: now,
  };
  const contentsByTitle: Record<string, ItemContent> = {
    Utility: createUtilityRoom(),
    'Hall doors': createDoorMeasurements(),
    'Sink wall': SAMPLE_MARKUP,
    'Kitchen diner': {...createKitchenDinerRoom(), quantityInputs: KITCHEN_QUANTITY_INPUTS},
  };

  for (const [title, content] of Object.entries(contentsByTitle)) {
    const id = createId();
    const photoPath =
      content.type === 'markup' ? await repository.media.importPhoto(id, samplePhotoUrl) : null;
    const thumbnailBase64 = await captureThumbnail(services, {title, photoPath, content});
    const createdAt = new Date().toISOString();
    const item: Item = {
      id,
      projectId: project.id,
      type: content.type,
      title,
      unitSystem: 'metric',
      photoPath,
      thumbnailPath: await repository.media.writeThumbnail(id, thumbnailBase64),
      ...getItemFigures(content),
      createdAt,
      updatedAt: createdAt,
    };
    await repository.writeItem(item, [project], content);
  }
  await writeSettings(services.keyValueStorage);
}
