// On the web expo-image-manipulator resizes in JavaScript, pixel by pixel. A canvas does it natively.
export const encodePhoto = async ({ uri }, fit) => {
  const image = await createImageBitmap(await (await fetch(uri)).blob());
  const canvas = Object.assign(document.createElement('canvas'), fit(image));
  const pen = canvas.getContext('2d');
  Object.assign(pen, { fillStyle: 'white', imageSmoothingQuality: 'high' });
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', 0.85).split(',')[1];
};
