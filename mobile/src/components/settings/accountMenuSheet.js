import AccountRows from './components/accountRows';
import Sheet from '../ui/sheet';

/** The ways out, for someone who has not finished signing up. */
const AccountMenuSheet = () => (
  <Sheet title="Your account">
    <AccountRows />
  </Sheet>
);

export default AccountMenuSheet;
