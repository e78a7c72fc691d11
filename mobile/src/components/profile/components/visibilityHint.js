import Hint from '../../ui/hint';

const whyHidden = ({ profile, photos, card }) => {
  if (!profile.visible) return 'You’re hidden from Discover. You can change that in Edit profile.';
  if (card.plans.length === 0) return 'Pick a plan to appear in Discover.';
  if (photos.some(({ status }) => status === 'approved')) return null;
  return photos.some(({ status }) => status === 'pending')
    ? 'You’ll appear in Discover once a photo is approved.'
    : 'Add a photo to appear in Discover.';
};

const VisibilityHint = ({ own }) => {
  const reason = !own.pending && whyHidden(own);
  return reason && <Hint icon="eye-off">{reason}</Hint>;
};

export default VisibilityHint;
