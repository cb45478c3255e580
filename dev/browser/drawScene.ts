// Larger than the stored size, so that the simulated camera exercises the resize.
const WIDTH_PX = 1500;
const HEIGHT_PX = 2000;
const FLOOR_TOP_PX = 1150;
const WALL_COLORS = ['#d8cdb8', '#b9c8c4', '#c9bfc9', '#c3cdb4'];

/** Draws an ant trail along a baseboard, and returns it as a JPEG data URI. */
export function drawScene(sceneIndex: number, isTorchOn: boolean): string {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: WIDTH_PX,
    height: HEIGHT_PX,
  });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('canvas has no 2d context');

  const fillBand = (color: string, top: number, height: number): void => {
    context.fillStyle = color;
    context.fillRect(0, top, WIDTH_PX, height);
  };
  fillBand(WALL_COLORS[sceneIndex % WALL_COLORS.length] ?? 'white', 0, FLOOR_TOP_PX);
  fillBand('#f4f1ea', FLOOR_TOP_PX - 220, 220);
  fillBand('#9a6b43', FLOOR_TOP_PX, HEIGHT_PX);
  for (let top = FLOOR_TOP_PX; top < HEIGHT_PX; top += 170) fillBand('#6f4a2b', top, 8);

  context.fillStyle = '#24160c';
  for (let left = 60; left < WIDTH_PX; left += 150) {
    const top = FLOOR_TOP_PX - 110 + 50 * Math.sin(left / 200 + sceneIndex);
    for (const segmentOffset of [0, 26, 52]) {
      context.beginPath();
      context.ellipse(left + segmentOffset, top, 16, 11, 0, 0, 2 * Math.PI);
      context.fill();
    }
  }

  if (!isTorchOn) fillBand('rgba(0, 0, 0, 0.15)', 0, HEIGHT_PX);
  return canvas.toDataURL('image/jpeg');
}
