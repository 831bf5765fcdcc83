import { Hero } from '@/components/onboarding/Hero';
import { ServerRows } from '@/components/servers/ServerRows';
import {
  Button,
  Logo,
  Screen,
  ScreenFooter,
  ScrollContent,
  StackHeader,
  TabHeader,
  Text,
} from '@/components/ui';
import { useOptionalSession } from '@/context/SessionContext';
import { useServerProfiles } from '@/hooks/servers/useServerProfiles';

import type { ScreenProps } from '../navigation/types';

export function ServerListScreen({ navigation }: ScreenProps<'ServerList'>) {
  const profiles = useServerProfiles();
  const hasSession = useOptionalSession() !== null;

  return (
    <Screen>
      {profiles.length === 0 ? (
        <Hero
          image={<Logo />}
          title="Welcome to Staffroom"
          message="No servers yet. Add one with an enrollment code."
        />
      ) : (
        <>
          {hasSession ? <StackHeader title="Servers" /> : <TabHeader title="Servers" />}
          <ScrollContent>
            <ServerRows />
          </ScrollContent>
        </>
      )}
      <ScreenFooter>
        <Button label="Add server" icon="plus" onPress={() => navigation.navigate('Enroll')} />
        <Text variant="footnote" color="secondary" align="center">
          Your code is in your company&apos;s portal, under&nbsp;Security&nbsp;›&nbsp;Devices.
        </Text>
      </ScreenFooter>
    </Screen>
  );
}
