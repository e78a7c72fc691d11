import { photoOrderInput, photoRef, uploadInput } from '@sevenish/domain/photos';

import { noInput } from './input.js';
import { listOwnPhotos, removePhoto, reorderPhotos, uploadPhoto } from '../services/photos.js';

export default {
  // An interlaced photo of 50 megapixels takes up to 450 MB to decode.
  options: { memory: '2GiB', concurrency: 3 },
  actions: {
    list: { access: 'adult', input: noInput, run: listOwnPhotos },
    upload: { access: 'adult', input: uploadInput, run: uploadPhoto },
    remove: { access: 'adult', input: photoRef, transaction: removePhoto },
    reorder: { access: 'adult', input: photoOrderInput, transaction: reorderPhotos },
  },
};
