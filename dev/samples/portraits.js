import { createAvatar } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';
import sharp from 'sharp';

/** @typedef {{ head: string, skin: number, hair?: string, beard?: string, glasses?: string }} Look */

const SIZE = { width: 720, height: 960 };
const SKINS = ['ffdbb4', 'edb98a', 'd08b5b', 'ae5d29', '8a5a3c'];
const HAIR = { brown: '724133', fair: 'b58143', red: 'c9552b', grey: 'e8e1e1', pink: 'f59797' };
const GROUNDS = ['ffd9c7', 'cfe9f5', 'e0d9fb', 'd6f0dc', 'fff0c2', 'fbd9e8', 'd3f0ec'];
const CLOTHES = ['8fa7df', 'ffcf77', 'e78276', '6fbf9b', 'b79ce8'];
const FACES = ['smile', 'calm', 'smile'];

/**
 * An Open Peeps face (Pablo Stanley, CC0) as a 3:4 JPEG. Each `take` changes the ground, the
 * clothes and the expression.
 *
 * @param {Look} look
 */
export const drawPortrait = ({ head, skin, hair = 'brown', beard, glasses }, take) => {
  const inTurn = (choices) => [choices[take % choices.length]];
  const avatar = createAvatar(openPeeps, {
    size: SIZE.height,
    // The head stays whole when the middle is cropped to 5:4.
    scale: 72,
    translateX: -4,
    translateY: 4,
    head: [head],
    skinColor: [SKINS[skin]],
    headContrastColor: [HAIR[hair]],
    facialHair: beard ? [beard] : [],
    facialHairProbability: 100,
    accessories: glasses ? [glasses] : [],
    accessoriesProbability: 100,
    maskProbability: 0,
    face: inTurn(FACES),
    clothingColor: inTurn(CLOTHES),
    backgroundColor: inTurn(GROUNDS),
  });
  return sharp(Buffer.from(avatar.toString())).resize(SIZE).jpeg({ quality: 85 }).toBuffer();
};

/** A sunset with nobody in it, for a moderator to turn down. */
export const drawScenery = () =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 30 40">
      <rect width="30" height="40" fill="#ffd9c7"/>
      <circle cx="15" cy="21" r="7" fill="#ffb35c"/>
      <rect y="23" width="30" height="17" fill="#8fb8df"/>
      <path d="M9 25h12M11 27h8M13 29h4" stroke="#ffe3b8" stroke-width=".6" stroke-linecap="round"/>
    </svg>`),
  )
    .resize(SIZE)
    .jpeg()
    .toBuffer();
