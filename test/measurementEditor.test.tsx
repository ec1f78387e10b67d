import {screen} from '@testing-library/react-native';
import {connectLaser, emitReading, emitReadings} from './support/bluetooth';
import {
  getReadingRows,
  openNewMeasurement,
  openSavedItem,
  saveToProject,
  typeReading,
} from './support/editor';
import {createMeasurementFixture, readStoredRecords} from './support/fixtures';
import {pressButton, pressControl, typeText} from './support/interactions';

function getStoredValuesMm(services) {
  return readStoredRecords(services, 'content').map(({readings}) =>
    readings.map(reading => reading.valueMm),
  );
}

describe('with a laser connected', () => {
  let services;

  beforeEach(async () => {
    services = await openNewMeasurement();
    await connectLaser(services);
  });

  it('acceptance check 4: three laser readings appear in order in one item', async () => {
    for (const valueMm of [762, 1981, 2418]) {
      await emitReading(services, valueMm);
    }
    await saveToProject('Kitchen');

    expect(getReadingRows()).toEqual([
      'Reading 1, 0.762 m',
      'Reading 2, 1.981 m',
      'Reading 3, 2.418 m',
    ]);
    expect(getStoredValuesMm(services)).toEqual([[762, 1981, 2418]]);
  });

  it('records every reading of a burst in order', async () => {
    await emitReadings(services, [100, 200, 300, 400]);
    await saveToProject('Kitchen');

    expect(getStoredValuesMm(services)).toEqual([[100, 200, 300, 400]]);
  });

  it('plays a haptic tick for a recorded reading', async () => {
    await emitReading(services, 762);

    expect(services.haptics.playTick).toHaveBeenCalledTimes(1);
  });

  it('keeps the screen on until the editor closes', async () => {
    await pressButton('Back');

    expect(services.keepAwake.setEnabled.mock.calls).toEqual([[true], [false]]);
  });

  it('records nothing while a sheet that takes no length is open', async () => {
    await pressButton('Rename Measurements 1');

    await emitReading(services, 762);

    expect(getReadingRows()).toEqual([]);
  });

  it('records nothing while another screen has the focus', async () => {
    await pressButton(/^Devices:/);

    await emitReading(services, 762);

    expect(readStoredRecords(services, 'draft')).toEqual([]);
  });

  it('replaces only the reading chosen for Take from device', async () => {
    await emitReading(services, 762);
    await pressButton('Options for reading 1');
    await pressButton('Take from device');

    await emitReadings(services, [800, 900]);

    expect(getReadingRows()).toEqual(['Reading 1, 0.800 m', 'Reading 2, 0.900 m']);
  });

  describe('with back-to-back off', () => {
    beforeEach(() => pressControl('switch', 'Back-to-back'));

    it('holds an unrequested reading as Last reading', async () => {
      await emitReading(services, 762);

      expect(getReadingRows()).toEqual([]);
      expect(screen.getByText('Last reading')).toBeOnTheScreen();
    });

    it('records the last reading on Use', async () => {
      await emitReading(services, 762);

      await pressButton('Use last reading');

      expect(getReadingRows()).toEqual(['Reading 1, 0.762 m']);
    });

    it('records one reading per Take from device', async () => {
      await pressButton('Take from device');

      await emitReadings(services, [762, 900]);

      expect(getReadingRows()).toEqual(['Reading 1, 0.762 m']);
    });

    it('records nothing after the wait is cancelled', async () => {
      await pressButton('Take from device');
      await pressButton('Cancel');

      await emitReading(services, 762);

      expect(getReadingRows()).toEqual([]);
    });
  });
});

describe('with two readings', () => {
  beforeEach(() => openSavedItem({content: createMeasurementFixture([1000, 2500])}));

  it('shows their total', () => {
    expect(screen.getByText('3.500 m')).toBeOnTheScreen();
  });

  it('labels the last reading with one tap', async () => {
    await pressButton('Label as Height');

    expect(getReadingRows()[1]).toBe('Reading 2, Height, 2.500 m');
  });

  it('trims a typed label', async () => {
    await pressButton('Reading 1, 1.000 m');
    await typeText('Label', '  Sill  ');
    await pressButton('Done');

    expect(getReadingRows()[0]).toBe('Reading 1, Sill, 1.000 m');
  });

  it('rejects a label of 81 characters', async () => {
    await pressButton('Reading 1, 1.000 m');

    await typeText('Label', 'x'.repeat(81));

    expect(screen.getByText('Use 80 characters or fewer. That’s 1 too many.')).toBeOnTheScreen();
  });

  it('corrects a value', async () => {
    await pressButton('Options for reading 1');
    await pressButton('Correct value');
    await typeText('Length', '110 cm');
    await pressButton('Replace');

    expect(getReadingRows()).toEqual(['Reading 1, 1.100 m', 'Reading 2, 2.500 m']);
  });

  it('deletes a reading', async () => {
    await pressButton('Options for reading 1');
    await pressButton('Delete reading');

    expect(getReadingRows()).toEqual(['Reading 1, 2.500 m']);
  });

  it('restores a deleted reading on Undo', async () => {
    await pressButton('Options for reading 1');
    await pressButton('Delete reading');

    await pressButton('Undo');

    expect(getReadingRows()).toEqual(['Reading 1, 1.000 m', 'Reading 2, 2.500 m']);
  });
});

it('keeps the draft when Take from device opens Devices', async () => {
  await openNewMeasurement();
  await typeReading('2');

  await pressButton('Take from device');
  expect(screen.getByRole('heading', {name: 'Devices'})).toBeOnTheScreen();
  await pressButton('Back');

  expect(getReadingRows()).toEqual(['Reading 1, 2.000 m']);
});

it('shows lengths in the metric unit chosen in Settings', async () => {
  await openSavedItem({content: createMeasurementFixture([1250])}, {metricUnit: 'mm'});

  expect(getReadingRows()).toEqual(['Reading 1, 1250 mm']);
});

it('refuses reading 501 with a message', async () => {
  const {services} = await openSavedItem({
    content: createMeasurementFixture(Array(500).fill(1000)),
  });

  await typeReading('2');

  expect(screen.getByText(/a list holds 500 readings/)).toBeOnTheScreen();
  expect(readStoredRecords(services, 'draft')).toEqual([]);
});
