import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@components/common/SectionHeading';
import { StopNumber } from '@components/jobs/StopNumber';
import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';

import type { SetupSteps } from './useSetupSteps';

type SetupChecklistProps = { steps: SetupSteps; onNewRoute: () => void };

export function SetupChecklist({ steps, onNewRoute }: SetupChecklistProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = [
    {
      name: 'yards',
      isDone: steps.hasYards,
      onPress: () => navigation.navigate('AdminTabs', { screen: 'Yards' }),
    },
    {
      name: 'mower',
      isDone: steps.hasMower,
      onPress: () => navigation.navigate('AdminTabs', { screen: 'Team' }),
    },
    { name: 'route', isDone: false, onPress: onNewRoute },
  ] as const;
  const currentItem = items.find(item => !item.isDone);
  const doneCount = items.filter(item => item.isDone).length;

  return (
    <>
      <SectionHeading
        title={t('home.setup.title')}
        count={t('home.setup.progress', { done: doneCount, total: items.length })}
      />
      <ListGroup>
        {items.map((item, index) => {
          const pendingVariant = item === currentItem ? 'current' : 'regular';
          return (
            <ListItem
              key={item.name}
              leading={
                <StopNumber
                  sequence={index + 1}
                  variant={item.isDone ? 'completed' : pendingVariant}
                />
              }
              title={t(`home.setup.${item.name}.title`)}
              subtitle={item.isDone ? t('common.done') : t(`home.setup.${item.name}.hint`)}
              isHighlighted={item === currentItem}
              onPress={item.onPress}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
