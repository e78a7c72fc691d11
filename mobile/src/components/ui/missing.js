import EmptyState from './emptyState';
import Header from './header';
import Pending from './pending';
import Screen from './screen';

/** The screen of one thing, while it is loading or once it has gone. */
const Missing = ({ title, query, message }) => (
  <Screen header={<Header title={title} exit="back" />}>
    {query.data === undefined ? (
      <Pending query={query} />
    ) : (
      <EmptyState icon="leaf" title="No longer here" message={message} />
    )}
  </Screen>
);

export default Missing;
