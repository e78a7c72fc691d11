import { SECOND } from '@sevenish/domain/durations';
import { useEffect, useState } from 'react';

import { useRequestCodeMutation } from '../../../store/account';
import Button from '../../ui/button';
import { showToast } from '../../ui/toast';

const ResendButton = ({ sent }) => {
  const [requestCode] = useRequestCodeMutation();
  // By the clock, not by ticks, which stop while the member is away reading the code.
  const [now, setNow] = useState(Date.now);
  const [readyAt, setReadyAt] = useState(now + sent.resendAfter);
  const secondsLeft = Math.ceil((readyAt - now) / SECOND);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, []);

  const resend = async () => {
    const { resendAfter } = await requestCode({ phoneOrEmail: sent.target }).unwrap();
    setNow(Date.now());
    setReadyAt(Date.now() + resendAfter);
    showToast('A new code is on its way.');
  };

  return (
    <Button
      kind="link"
      isSmall
      shares={1}
      disabled={secondsLeft > 0}
      label={secondsLeft > 0 ? `Resend in ${secondsLeft} s` : 'Resend code'}
      onPress={resend}
    />
  );
};

export default ResendButton;
