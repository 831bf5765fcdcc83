import { HomeHeader } from '@/components/home/HomeHeader';
import { Screen } from '@/components/ui';

export function HomeScreen() {
  return (
    <Screen>
      <HomeHeader />
    </Screen>
  );
}
