import { createRequire } from 'node:module';
import * as avataaars from '@dicebear/avataaars';
import { createAvatar } from '@dicebear/core';
import sharp from 'sharp';

const require = createRequire(import.meta.url);

const GRADIENTS = {
  sand: ['#FFF1D6', '#F6D29B'],
  sky: ['#E3EEFB', '#BBD6F3'],
  clay: ['#FDE5DD', '#F4B9A7'],
  leaf: ['#E8F4DF', '#BFE0AC'],
  lilac: ['#F0E8FB', '#D5C2F0'],
  mint: ['#DFF4F0', '#ADE0D6'],
};

/** Renders a Fluent emoji (such as "basket") on one of GRADIENTS, as a JPEG. */
export function renderPicture(
  emojiName,
  { gradient = 'sand', width = 800, height = 600 } = {},
) {
  const { body } = require('@iconify-json/fluent-emoji/icons.json').icons[
    emojiName
  ];
  const [startColor, endColor] = GRADIENTS[gradient];
  const size = Math.min(width, height) * 0.68;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="background" x2="1" y2="1"><stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#background)"/>
    <svg x="${(width - size) / 2}" y="${(height - size) / 2}" width="${size}" height="${size}" viewBox="0 0 32 32">${body}</svg>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}

const SKIN_COLORS = ['8d5524', '614335', 'ae5d29', '7a4a2b'];
const CLOTHES_COLORS = [
  'e8883a',
  '0b7a6b',
  'f5b324',
  '5b3fa8',
  'b4491f',
  '075cab',
  'a62e63',
];

/** Renders a portrait as a PNG. `index` varies the colours. */
export function renderAvatar({ hairstyle, hasBeard }, index) {
  const gradients = Object.values(GRADIENTS);
  const avatar = createAvatar(avataaars, {
    seed: String(index),
    size: 256,
    top: [hairstyle],
    facialHair: ['beardLight'],
    facialHairProbability: hasBeard ? 100 : 0,
    facialHairColor: ['2c1b18'],
    hairColor: ['2c1b18'],
    hatColor: [CLOTHES_COLORS[(index + 3) % CLOTHES_COLORS.length]],
    skinColor: [SKIN_COLORS[index % SKIN_COLORS.length]],
    clothesColor: [CLOTHES_COLORS[index % CLOTHES_COLORS.length]],
    clothing: ['shirtCrewNeck', 'shirtScoopNeck', 'collarAndSweater'],
    backgroundColor: [gradients[index % gradients.length][1].slice(1)],
    accessoriesProbability: 0,
    eyes: ['default'],
    eyebrows: ['defaultNatural'],
    mouth: ['smile'],
  });
  return sharp(Buffer.from(avatar.toString())).png().toBuffer();
}
