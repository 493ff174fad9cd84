// Each starter product as SVG on a 600 by 600 stage whose floor is at y = 500. A drawing takes the tones of
// one colour, and may use the gradients that scripts/productPictures.js defines: round, ball, cloth, steel.
const INK = '#1B1D23';

const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');
const line = (d, stroke, width, opacity = 1) =>
  `<path d="${d}" fill="none" stroke="${stroke}" stroke-width="${width}" opacity="${opacity}"/>`;
const soft = (art) => `<g filter="url(#soft)">${art}</g>`;
const mirrored = (art) => `${art}<g transform="translate(600) scale(-1 1)">${art}</g>`;
const shadow = (radius, y = 502) =>
  `<ellipse cx="300" cy="${y}" rx="${radius}" ry="16" opacity=".6" filter="url(#haze)"/>`;

/** A filled outline, with `details` kept inside it. */
const shape = (id, d, fill, details = '') =>
  `<clipPath id="${id}"><path d="${d}"/></clipPath><path d="${d}" fill="${fill}"/>
  <g clip-path="url(#${id})">${details}</g>`;

const emblem = (x, y, size, stroke) => `
  <g transform="translate(${x} ${y}) scale(${size / 20})" fill="none" stroke="${stroke}" stroke-width="5">
    <circle r="20" pathLength="100" stroke-dasharray="78 100" transform="rotate(-90)"/><path d="M-8 1-2 6 8-5"/>
  </g>`;

const bottle = ({ deep }) => `${shadow(92)}
  ${line('M272 132V108a28 28 0 0 1 56 0v24', '#4A4F5C', 13)}
  <rect x="260" y="166" width="80" height="24" fill="url(#steel)"/>
  <rect x="254" y="122" width="92" height="48" rx="10" fill="#343843"/>
  ${repeat(7, (index) => line(`M${267 + index * 11} 134v24`, INK, 3, 0.7))}
  ${shape(
    'body',
    'M260 186h80c0 20 36 24 36 68v222q0 26-26 26H250q-26 0-26-26V254c0-44 36-48 36-68Z',
    'url(#round)',
    `<rect x="224" y="468" width="152" height="40" fill="url(#steel)"/>${soft(line('M252 250v190', '#fff', 11, 0.55))}`,
  )}
  ${emblem(302, 350, 25, deep)}`;

const tee = ({ light, dark, deep }) => `${shadow(130, 520)}
  <path d="M248 116q52 16 104 0v70H248Z" fill="${deep}"/>
  ${shape(
    'shirt',
    `M248 114c8 60 96 60 104 0l72 28q22 9 34 32l52 96-72 38-30-54c-8 80-6 150 4 228q-112 20-224 0
      c10-78 12-148 4-228l-30 54-72-38 52-96q12-23 34-32Z`,
    'url(#cloth)',
    `${mirrored(`${soft(line('M194 240q16 120 4 240', dark, 16, 0.6))}
      ${line('M238 122q-20 80-46 132', dark, 2.5, 0.8)}${line('M96 256l74 39', dark, 2.5, 0.8)}`)}
    ${soft(line('M400 330q-50 70-130 104M404 400q-30 36-66 50', dark, 7, 0.5))}
    ${soft(line('M396 316q-50 68-130 102M262 200q-16 70-12 130', light, 9, 0.6))}
    ${line('M244 114c8 68 104 68 112 0', dark, 13)}${line('M186 467q114 20 228 0', dark, 2.5, 0.8)}`,
  )}
  ${emblem(352, 226, 14, deep)}`;

function mat({ light, base, dark, deep }) {
  const coil = Array.from({ length: 200 }, (_, step) => {
    const [radius, angle] = [6 + step * 0.33, (step - 199) * 0.16 + Math.PI / 2];
    return `${(400 + radius * Math.cos(angle)).toFixed(1)} ${(388 + radius * Math.sin(angle)).toFixed(1)}`;
  });
  return `<path d="M60 470h350l130-220H250Z" opacity=".55" filter="url(#haze)"/>
    <path d="M60 452h340v12H64q-8-4-4-12Z" fill="${dark}"/>
    <path d="M60 452 214 232h280l-94 220Z" fill="url(#cloth)"/>
    ${line('M142 342h240', light, 3, 0.8)}${line('M190 304l-54 78M280 304l-46 78', light, 3, 0.8)}
    ${soft(line('M340 380 432 244', deep, 22, 0.55))}
    ${shape(
      'roll',
      'M336 348 444 176a54 54 0 0 1 96 48L468 420Z',
      base,
      soft(`${line('M382 330 476 166', light, 30, 0.9)}${line('M472 410 548 206', deep, 44, 0.7)}`),
    )}
    <circle cx="400" cy="388" r="76" fill="${dark}"/>${line(`M${coil.join('L')}H330`, light, 8)}`;
}

const kettlebell = ({ deep }) => `${shadow(128)}
  ${line('M222 290c-30-70-50-158 24-160h108c74 2 54 90 24 160', '#3A3F4B', 42)}
  ${soft(line('M206 240c-14-56-16-116 42-119h104', '#9AA1B0', 7, 0.8))}
  ${shape(
    'bell',
    'M232 502a146 146 0 1 1 136 0Z',
    'url(#ball)',
    `<rect y="482" width="600" height="30" fill="#2A2D35"/>
    <ellipse cx="238" cy="290" rx="38" ry="17" transform="rotate(-38 238 290)" fill="#fff" opacity=".45" filter="url(#soft)"/>`,
  )}
  <circle cx="300" cy="380" r="62" fill="${deep}" opacity=".18"/>${emblem(300, 380, 34, deep)}`;

const shorts = ({ light, dark, deep }) => `${shadow(170, 506)}
  ${shape(
    'legs',
    'M180 186h240c30 80 52 160 64 240q-70 44-160 34l-24-118-24 118q-90 10-160-34c12-80 34-160 64-240Z',
    'url(#cloth)',
    `${mirrored(`${line('M190 190c-30 80-50 160-60 240', '#F5F5F7', 9, 0.9)}
      ${line('M112 408q76 46 170 36', dark, 2.5)}${line('M226 196q-4 54-56 72', dark, 3)}
      ${soft(line('M294 344q-40-6-76-34M246 200l-4 50M272 200v30', dark, 8, 0.6))}
      ${soft(line('M214 330q-16 40-18 90', light, 14, 0.55))}`)}
    ${line('M300 196v146', dark, 3)}`,
  )}
  <path d="M184 146q116 22 232 0l6 44q-122 24-244 0Z" fill="${dark}"/>
  ${repeat(19, (index) => line(`M${192 + index * 12} ${163 - (index - 9) ** 2 / 8}v32`, deep, 2, 0.45))}
  ${line('M292 180q-14 40-8 78M308 180q16 30 14 64', '#F5F5F7', 5)}${emblem(416, 392, 14, deep)}`;

const cushion = ({ light, dark, deep }) => `${shadow(190, 452)}
  ${shape(
    'side',
    'M104 270c-26 44-22 98 10 134 60 72 312 72 372 0 32-36 36-90 10-134Z',
    'url(#round)',
    `${repeat(15, (index) => {
      const across = Math.sin(((index - 7) / 8) * (Math.PI / 2));
      return line(`M${300 + across * 190} 280q${across * 40 + 14} 90 ${-across * 20} 190`, deep, 3, 0.35);
    })}
    ${soft(line('M110 410c60 72 320 72 380 0', deep, 34, 0.55))}`,
  )}
  <ellipse cx="300" cy="268" rx="196" ry="86" fill="url(#ball)" stroke="${dark}" stroke-width="6"/>
  <g transform="translate(300 264) scale(1 .43)" fill="${light}" fill-opacity=".2" stroke="#fff" stroke-opacity=".75" stroke-width="4">
    ${repeat(10, (index) => `<path d="M0-26q44-56 0-122q-44 66 0 122" transform="rotate(${index * 36})"/>`)}
  </g>`;

const journal = ({ light, dark, deep }) => `${shadow(150, 512)}
  <g transform="rotate(-6 300 300)">
    <path d="M226 470v58l13-12 13 12v-58Z" fill="#FF6B7A"/>
    <rect x="160" y="122" width="268" height="368" rx="18" fill="${deep}"/>
    <rect x="160" y="118" width="261" height="364" rx="14" fill="#EFEADD"/>
    ${shape(
      'cover',
      'M160 108h236q18 0 18 18v330q0 18-18 18H160q-10 0-10-10V118q0-10 10-10Z',
      'url(#cloth)',
      `<rect x="150" width="26" height="600" fill="${dark}"/>${line('M179 100v400', light, 2, 0.7)}
      <rect x="374" width="15" height="600" fill="#2A2D35"/>`,
    )}
    ${emblem(276, 210, 32, deep)}
    ${repeat(20, (day) => {
      const place = `cx="${228 + (day % 5) * 24}" cy="${310 + Math.floor(day / 5) * 24}"`;
      return `<circle ${place} r="6.5" fill="${day < 13 ? deep : 'none'}" stroke="${deep}" stroke-width="2.5"/>`;
    })}
    <path d="M456 150h20v290l-10 34-10-34Z" fill="url(#steel)"/><rect x="456" y="132" width="20" height="60" rx="7" fill="#3A3F4B"/>
  </g>`;

function dumbbells({ light, base, dark, deep }) {
  const end = `<path d="M128-44 142-72h84l14 28Z" fill="${light}"/><path d="M128-44h112v62H128Z" fill="${base}"/>
    <path d="M128 18h112l-6 38-10 16h-80l-10-16Z" fill="${dark}"/>${line('M131-44h106', '#fff', 2, 0.6)}`;
  const one = `<rect x="230" y="-21" width="140" height="42" fill="${dark}"/>
    <rect x="230" y="-21" width="140" height="27" fill="${base}"/>${soft(line('M240-11h120', light, 7))}
    ${mirrored(end)}${emblem(416, -13, 16, deep)}`;
  return `${shadow(190, 484)}
    <g transform="translate(0 262) rotate(-16 300 0) translate(50 -14) scale(.92)">${one}</g>
    <g transform="translate(-14 410)">${one}</g>`;
}

export const drawings = { bottle, tee, mat, kettlebell, shorts, cushion, journal, dumbbells };
