import { photoOrderInput, photoRef, uploadInput } from '@sevenish/domain/photos';

import { noInput } from './input.js';
import { listOwnPhotos, removePhoto, reorderPhotos, uploadPhoto } from '../services/photos.js';

export default {
  options: { memory: '1GiB', concurrency: 4 },
  actions: {
    list: { access: 'adult', input: noInput, run: listOwnPhotos },
    upload: { access: 'adult', input: uploadInput, run: uploadPhoto },
    remove: { access: 'adult', input: photoRef, transaction: removePhoto },
    reorder: { access: 'adult', input: photoOrderInput, transaction: reorderPhotos },
  },
};
