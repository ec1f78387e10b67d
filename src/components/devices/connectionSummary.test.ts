import {summarizeDevices} from './connectionSummary';

const failedLaser = {type: 'laser', state: 'error', name: 'Old laser'};

it('shows a failed laser although a light is connected', () => {
  const light = {type: 'light', state: 'connected', name: 'Work light'};

  expect(summarizeDevices([light, failedLaser], 'ready').label).toBe('Can’t connect');
});

it('shows a connected laser although another has failed', () => {
  const laser = {type: 'laser', state: 'connected', name: 'New laser'};

  expect(summarizeDevices([failedLaser, laser], 'ready').label).toBe('New laser');
});
