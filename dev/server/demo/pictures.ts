import sharp from 'sharp';

function render(width: number, height: number, shapes: string) {
  // The server turns SVG off for the whole process. It reads uploads from files, and that stays off.
  sharp.unblock({ operation: ['VipsForeignLoadSvgBuffer'] });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${shapes}</svg>`;
  return sharp(Buffer.from(svg), { density: 400 }).jpeg({ quality: 90 }).toBuffer();
}

/** A drawn face, so that nobody takes a demo helper for a real person. */
export function drawPortrait(index: number, longHair = false) {
  const hue = 40 + index * 67;
  const skin = `hsl(24, 45%, ${44 + ((index * 7) % 18)}%)`;
  return render(
    100,
    100,
    `<rect width="100" height="100" fill="hsl(${hue}, 50%, 84%)"/>
     ${longHair ? '<rect x="27" y="20" width="46" height="58" rx="22" fill="#231a1c"/>' : ''}
     <ellipse cx="50" cy="106" rx="38" ry="33" fill="hsl(${hue + 180}, 45%, 36%)"/>
     <rect x="43" y="58" width="14" height="22" rx="7" fill="${skin}"/>
     <ellipse cx="50" cy="45" rx="18" ry="21" fill="${skin}"/>
     <path d="M31 44q-3-25 19-25t19 25q-5-9-9-13q-14 6-24 4z" fill="#231a1c"/>
     <circle cx="43" cy="45" r="1.8" fill="#231a1c"/><circle cx="57" cy="45" r="1.8" fill="#231a1c"/>
     <path d="M43 55q7 8 14 0z" fill="#fff"/>`,
  );
}

export const drawHouse = () =>
  render(
    160,
    120,
    `<rect width="160" height="120" fill="#dfe8f0"/><circle cx="132" cy="24" r="11" fill="#f0b94a"/>
     <rect y="96" width="160" height="24" fill="#b9a57e"/>
     <rect x="26" y="50" width="72" height="50" fill="#fbf1dc"/><path d="M18 52l18-24h52l18 24z" fill="#b5533c"/>
     <rect x="54" y="68" width="16" height="32" fill="#2b3587"/>
     <rect x="33" y="64" width="14" height="16" fill="#7f9cc0"/><rect x="77" y="64" width="14" height="16" fill="#7f9cc0"/>
     <rect x="124" y="72" width="5" height="28" fill="#6b4a2f"/><circle cx="126" cy="64" r="19" fill="#4f8a5b"/>`,
  );
