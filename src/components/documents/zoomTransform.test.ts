import { applyPan, applyZoom, IDENTITY_TRANSFORM, MAX_SCALE } from './zoomTransform';

const VIEWPORT = { width: 400, height: 800 };
const TOP_LEFT = { x: 0, y: 0 };

describe('applyZoom', () => {
  it('keeps the content under the focal point in place', () => {
    expect(applyZoom(IDENTITY_TRANSFORM, 2, { x: 100, y: 400 }, VIEWPORT)).toEqual({
      scale: 2,
      x: 100,
      y: 0,
    });
  });

  it('stops at the largest scale', () => {
    expect(applyZoom(IDENTITY_TRANSFORM, 100, TOP_LEFT, VIEWPORT).scale).toBe(MAX_SCALE);
  });

  it('centers the content when it is zoomed out fully', () => {
    const { scale, x, y } = applyZoom({ scale: 3, x: -300, y: 120 }, 0.1, TOP_LEFT, VIEWPORT);

    expect([scale, Math.abs(x), Math.abs(y)]).toEqual([1, 0, 0]);
  });
});

describe('applyPan', () => {
  it("stops at the content's edges", () => {
    expect(applyPan({ scale: 2, x: 0, y: 0 }, { x: 999, y: -50 }, VIEWPORT)).toEqual({
      scale: 2,
      x: 200,
      y: -50,
    });
  });
});
