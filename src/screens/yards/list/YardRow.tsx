import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/common/AppText';
import { StatusTag } from '@components/common/StatusTag';
import { Row } from '@components/layout/Stack';
import { ListItem } from '@components/lists/ListItem';
import type { Yard } from '@typings/api';
import { needsPinCheck } from '@utils/yardPin';

import { useLastMowedText } from '../useLastMowedText';

type YardRowProps = { yard: Yard };

// Every yard of a company has much the same ending, which would wrap each row.
const STATE_AND_ZIP_CODE = /,? [A-Z]{2} \d{5}(-\d{4})?$/;

export const YardRow = memo(function YardRowView({ yard }: YardRowProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastMowedText = useLastMowedText(yard);

  return (
    <ListItem
      icon={yard.archived ? Archive : House}
      tone={yard.archived ? 'neutral' : 'primary'}
      title={yard.name}
      subtitle={yard.address.replace(STATE_AND_ZIP_CODE, '')}
      onPress={() => navigation.navigate('YardDetail', { yardId: yard.id })}
    >
      <Row gap="sm" isWrapping>
        <AppText variant="metaStrong" color={yard.lastMowedDate ? 'successText' : 'textMuted'}>
          {lastMowedText}
        </AppText>
        {needsPinCheck(yard) && (
          <StatusTag icon={MapPin} tone="accent" label={t('yards.checkPin')} />
        )}
      </Row>
    </ListItem>
  );
});
