import {clampTransform, IDENTITY_TRANSFORM, zoomTransform} from './canvasTransform';

const VIEWPORT_SIZE = {width: 400, height: 600};
const CONTENT_BOUNDS = {x: 0, y: 250, width: 400, height: 100};

describe('zoomTransform', () => {
  it('keeps the content at the focal point fixed', () => {
    expect(zoomTransform(IDENTITY_TRANSFORM, 3, {x: 100, y: 50})).toEqual({
      scale: 3,
      x: -200,
      y: -100,
    });
  });

  it('limits the scale to 8', () => {
    expect(zoomTransform(IDENTITY_TRANSFORM, 20, {x: 10, y: 10})).toEqual({
      scale: 8,
      x: -70,
      y: -70,
    });
  });

  it('does not zoom out below scale 1', () => {
    expect(zoomTransform(IDENTITY_TRANSFORM, 0.5, {x: 10, y: 10})).toEqual(IDENTITY_TRANSFORM);
  });
});

describe('clampTransform', () => {
  it('keeps a transform whose content covers the viewport center', () => {
    const transform = {scale: 2, x: -100, y: -250};

    expect(clampTransform(transform, CONTENT_BOUNDS, VIEWPORT_SIZE)).toEqual(transform);
  });

  it('stops the top-left vertex of the content at the viewport center', () => {
    expect(clampTransform({scale: 2, x: 900, y: 900}, CONTENT_BOUNDS, VIEWPORT_SIZE)).toEqual({
      scale: 2,
      x: 200,
      y: -200,
    });
  });

  it('stops the bottom-right vertex of the content at the viewport center', () => {
    expect(clampTransform({scale: 2, x: -900, y: -900}, CONTENT_BOUNDS, VIEWPORT_SIZE)).toEqual({
      scale: 2,
      x: -600,
      y: -400,
    });
  });
});
