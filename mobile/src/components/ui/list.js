import { SectionList, StyleSheet } from 'react-native';

import Pending from './pending';
import Section from './section';
import { edge, space } from '../../theme';

/**
 * A list, with its loading, error and empty states.
 *
 * @param {{ sections: { title?: string, data: { id: string }[] }[] }} props
 */
const List = ({ query, sections, renderItem, empty, onEndReached, header }) => (
  <SectionList
    sections={sections
      .filter(({ data }) => data?.length > 0)
      .map((section) => ({ key: section.title, ...section }))}
    renderItem={({ item }) => renderItem(item)}
    renderSectionHeader={({ section }) => section.title && <Section title={section.title} />}
    stickySectionHeadersEnabled={false}
    ListHeaderComponent={header}
    ListEmptyComponent={query && !query.data ? <Pending query={query} /> : empty}
    onEndReached={onEndReached}
    onEndReachedThreshold={1}
    windowSize={5}
    keyboardShouldPersistTaps="handled"
    tabIndex={0}
    contentContainerStyle={styles.content}
  />
);

export default List;

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space(3), padding: edge, paddingTop: space(2) },
});
