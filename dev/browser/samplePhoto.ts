const WIDTH = 1200;
const HEIGHT = 900;

const HILLS = [
  { color: '#8E6C88', path: 'M0 620L260 380L470 560L760 330L1200 640V900H0Z' },
  { color: '#4F6D7A', path: 'M0 700Q300 540 620 680T1200 620V900H0Z' },
  { color: '#2F4B45', path: 'M0 800Q380 690 720 800T1200 770V900H0Z' },
];

/** Draws a sunrise and returns it as a JPEG data URL. */
export function drawSamplePhoto(): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser provides no 2D canvas context.');

  const sky = context.createLinearGradient(0, 0, 0, HEIGHT * 0.7);
  sky.addColorStop(0, '#7FA8D9');
  sky.addColorStop(1, '#FFC08A');
  context.fillStyle = sky;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = '#FFF3C4';
  context.arc(500, 450, 120, 0, 2 * Math.PI);
  context.fill();
  for (const { color, path } of HILLS) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  return canvas.toDataURL('image/jpeg', 0.8);
}
