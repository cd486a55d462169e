import Layers from 'lucide-react-native/icons/layers';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DIMENSION_TYPES, type Classification } from '@footing/domain/admin/types';
import { useClassifications } from '../../hooks/admin/companySubscriptions';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { joinDetails } from '../../utils/joinDetails';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

export function ListsCard({ companyId }: { companyId: string }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useAppNavigation();
  const categories = useClassifications(companyId, 'categories').value;
  const dimensions = useClassifications(companyId, 'dimensions').value;

  function describeCategories(records: Classification[]): string {
    const archivedCount = records.filter(record => record.archived).length;
    return joinDetails([
      t('company.activeCount', { count: records.length - archivedCount }),
      archivedCount > 0 && t('company.archivedCount', { count: archivedCount }),
    ]);
  }

  function describeDimensions(records: Classification[]): string {
    const countTexts = DIMENSION_TYPES.map(type => {
      const count = records.filter(
        record => !record.archived && 'type' in record && record.type === type,
      ).length;
      return count > 0 && t(`dimensionCounts.${type}`, { count });
    });
    return joinDetails(countTexts) || t('common:none');
  }

  return (
    <ListGroup>
      <ListRow
        title={t('categories.title')}
        subtitle={categories && describeCategories(categories)}
        leading={<IconTile icon={Tags} />}
        hasChevron
        onPress={() => navigation.navigate('AdminClassifications', { companyId, collection: 'categories' })}
      />
      <ListRow
        title={t('dimensions.title')}
        subtitle={dimensions && describeDimensions(dimensions)}
        leading={<IconTile icon={Layers} tone="accent" />}
        hasChevron
        onPress={() => navigation.navigate('AdminClassifications', { companyId, collection: 'dimensions' })}
      />
    </ListGroup>
  );
}
