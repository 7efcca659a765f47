import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import licences from '../../../generated/licences.json';
import { spacing } from '../../../theme/spacing';

function LicenceRow({ name, licence, text }: (typeof licences)[number]) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (text === '') {
    return <ListRow title={name} description={licence} />;
  }
  return (
    <>
      <ListRow
        title={name}
        description={licence}
        trailing={<AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText color="onSurfaceVariant" selectable style={styles.text}>
          {text}
        </AppText>
      )}
    </>
  );
}

export function LicencesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.licences.screenTitle')}>
      <FlatList
        data={licences}
        initialNumToRender={20}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <LicenceRow {...item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { marginBottom: spacing.base, marginHorizontal: spacing.base },
});
