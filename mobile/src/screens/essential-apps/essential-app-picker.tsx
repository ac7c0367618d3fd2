import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { LaunchableApp } from '../../adapters/lock-module';
import { FailureBanner } from '../../components/common/failure-banner';
import { IconRow } from '../../components/common/icon-row';
import { ScreenSection } from '../../components/common/screen';
import { ScreenList } from '../../components/common/screen-list';
import { SectionTitle } from '../../components/common/section-title';
import { Banner } from '../../components/ui/banner';
import { Button } from '../../components/ui/button';
import { SearchField } from '../../components/ui/search-field';
import { Column } from '../../components/ui/stack';
import { Text } from '../../components/ui/text';
import { spacing } from '../../config/theme';
import { searchApps } from '../../domain/essential-apps';
import { useServices } from '../../hooks/use-app-dependencies';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useEssentialAppSelection } from '../../hooks/use-essential-app-selection';
import { DiscardGuard } from './discard-guard';
import { EssentialAppRow } from './essential-app-row';

interface EssentialAppPickerProps {
  apps: LaunchableApp[];
  onSaved: () => void;
}

export function EssentialAppPicker({ apps, onSaved }: EssentialAppPickerProps): ReactElement {
  const { saveSelection } = useServices().essentialApps;
  const [query, setQuery] = useState('');
  const { limit, sortedApps, packageNames, hasChanges, mustChooseAgain, togglePackage } =
    useEssentialAppSelection(apps);
  const save = useAsyncAction(() => saveSelection(packageNames));

  // Closing in an effect lets DiscardGuard render with the saved selection first.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (save.result === 'saved') handleSaved();
  }, [save.result]);

  return (
    <>
      <ScreenList
        data={searchApps(sortedApps, query)}
        keyExtractor={(app) => app.packageName}
        renderItem={({ item: app }) => (
          <EssentialAppRow
            app={app}
            isSelected={packageNames.includes(app.packageName)}
            isLimitReached={packageNames.length >= limit}
            onToggle={() => togglePackage(app.packageName)}
          />
        )}
        ListHeaderComponent={
          <Column style={styles.header}>
            <Text color="textMuted">
              Apps you need for health or accessibility stay open during a lock. Your choice never
              leaves this phone.
            </Text>
            {mustChooseAgain && (
              <Banner
                icon="health"
                title={`Your limit is now ${limit}`}
                detail="Check your choice and save it."
              />
            )}
            <SearchField label="Search apps" value={query} onChange={setQuery} />
            <SectionTitle>{`${packageNames.length} of ${limit} chosen`}</SectionTitle>
          </Column>
        }
        ListEmptyComponent={
          <IconRow
            icon="search"
            tone="neutral"
            title="No apps found"
            description="Calls, SMS and alarms always work, so they aren't listed."
          />
        }
      />
      <ScreenSection>
        <FailureBanner reason={save.failureReason} />
        {save.result === 'overLimit' && (
          <Banner icon="health" tone="error" title={`Choose no more than ${limit}.`} />
        )}
        <Button label="Save" isLoading={save.isPending} onPress={save.runAction} />
      </ScreenSection>
      <DiscardGuard hasChanges={hasChanges} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
});
