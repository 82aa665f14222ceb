import { SAMPLE_VOICE_DURATION_SEC, type SampleKind } from './sampleFiles';

const SAMPLE_RATE_HZ = 8000;
const WAV_HEADER_BYTES = 44;

const WHITEBOARD_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800" viewBox="0 0 600 400">
<rect width="600" height="400" fill="#f7f5ee"/>
<g fill="none" stroke="#27408b" stroke-width="4" stroke-linecap="round" stroke-linejoin="round">
<rect x="40" y="165" width="140" height="70" rx="6"/><rect x="420" y="165" width="140" height="70" rx="6"/>
<path d="M180 200h50l70-50 70 50h50M230 200l70 50 70-50M110 165v-52M490 165v-52M300 250v45"/>
<ellipse cx="110" cy="85" rx="58" ry="28"/><ellipse cx="490" cy="85" rx="58" ry="28"/>
<ellipse cx="300" cy="323" rx="62" ry="28" stroke="#c0392b"/></g>
<g font-family="sans-serif" font-size="23" text-anchor="middle" fill="#27408b">
<text x="110" y="208">Student</text><text x="490" y="208">Course</text><text x="300" y="208">takes</text>
<text x="110" y="93">id</text><text x="490" y="93">code</text><text x="205" y="188">n</text>
<text x="395" y="188">m</text><text x="300" y="331" fill="#c0392b">grade?</text></g></svg>`;

function renderPdf(text: string): Buffer {
  const content = `BT /F1 18 Tf 60 760 Td (${text}) Tj ET`;
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R/Resources<</Font<</F1 5 0 R>>>>>>',
    `<</Length ${content.length}>>\nstream\n${content}\nendstream`,
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<</Size ${objects.length + 1}/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF`;
  return Buffer.from(body + crossReferences + trailer);
}

/** A quiet 440 Hz tone, as 8-bit mono PCM. */
function renderWav(): Buffer {
  const sampleCount = SAMPLE_RATE_HZ * SAMPLE_VOICE_DURATION_SEC;
  const header = Buffer.alloc(WAV_HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(WAV_HEADER_BYTES - 8 + sampleCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ, 28); // Bytes per second
  header.writeUInt16LE(1, 32); // Bytes per frame
  header.writeUInt16LE(8, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(sampleCount, 40);
  const samples = Uint8Array.from(
    { length: sampleCount },
    (_, index) => 128 + 8 * Math.sin((2 * Math.PI * 440 * index) / SAMPLE_RATE_HZ),
  );
  return Buffer.concat([header, samples]);
}

export function renderSamples(): Record<SampleKind, Buffer> {
  return {
    image: Buffer.from(WHITEBOARD_SVG),
    file: renderPdf('Problem set 9: eigenvalues and diagonalization'),
    voice: renderWav(),
  };
}
