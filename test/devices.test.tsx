import {screen} from '@testing-library/react-native';
import {connectLaser, emitReading} from './support/bluetooth';
import {renderApp} from './support/renderApp';

it('discards an out-of-range reading with a toast', async () => {
  const services = await renderApp();
  await connectLaser(services);

  await emitReading(services, 30);

  expect(screen.getByText(/Reading discarded/)).toBeOnTheScreen();
});
