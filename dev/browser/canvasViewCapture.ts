import html2canvas from 'html2canvas-pro';
import type {ViewCapture} from '../../src/services/AppServices';

export const canvasViewCapture: ViewCapture = {
  async captureView(view, format) {
    // In react-native-web, a view's ref is its DOM element.
    const element = view as unknown as HTMLElement;
    const canvas = await html2canvas(element, {
      logging: false,
      // html2canvas clones the whole document unless told otherwise.
      ignoreElements: other =>
        document.body.contains(other) && !other.contains(element) && !element.contains(other),
    });
    return canvas.toDataURL(format === 'png' ? 'image/png' : 'image/jpeg', 0.9).split(',')[1];
  },
};
