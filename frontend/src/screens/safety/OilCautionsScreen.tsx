import { oils } from '@fragrant-path/knowledge/library/oils';
import {
  describeUnsuitableGroups,
  listUnsuitableGroups,
} from '@fragrant-path/knowledge/recipes/screening';
import type { Oil } from '@fragrant-path/knowledge/schemas/oil';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Heading } from '../../components/base/AppText';
import { Column } from '../../components/base/Layout';
import { StackScreen } from '../../components/base/Screen';
import { TextList } from '../../components/base/TextList';
import { SearchableList } from '../../components/domain/SearchableList';
import { describeSkinLimit } from '../../lib/oilSafetyText';
import { spacing } from '../../theme/tokens';

function OilCautions({ oil }: { oil: Oil }): ReactElement {
  return (
    <Column gap="sm" style={styles.row}>
      <Heading level={2}>{oil.name}</Heading>
      <AppText variant="captionStrong" color={oil.hazardous ? 'danger' : 'warning'}>
        {oil.hazardous
          ? 'Too hazardous for home use.'
          : describeUnsuitableGroups(listUnsuitableGroups([oil]))}
      </AppText>
      <TextList
        variant="caption"
        items={[`Skin limit: ${describeSkinLimit(oil)}`, ...oil.precautions]}
      />
    </Column>
  );
}

export function OilCautionsScreen(): ReactElement {
  return (
    <StackScreen title="Every oil’s cautions" background="surface">
      <SearchableList
        type="oil"
        items={oils.getAll()}
        searchLabel="Search oils"
        emptyHint="An oil that is missing from this list is not known to be safe. Try the Latin name on the bottle."
        renderRow={({ id }) => <OilCautions oil={oils.getById(id)} />}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.lg } });
