import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import { useAppServices } from '@/context/AppServicesContext';
import { useOptionalSession } from '@/context/SessionContext';
import { useIsAppVisible } from '@/hooks/lock/useIsAppVisible';
import {
  getRouteTarget,
  getTargetRoute,
  isSameTarget,
} from '@/services/notifications/notificationTarget';
import { combineSubscriptions } from '@/utils/combineSubscriptions';

/** While the screens are visible, reports the current one and opens pressed notifications. */
export function useNotificationNavigation(): void {
  const { notificationCenter } = useAppServices();
  const navigation = useContext(NavigationContainerRefContext);
  const serverId = useOptionalSession()?.serverId;
  const isAppVisible = useIsAppVisible();

  useEffect(() => {
    if (!navigation || !isAppVisible) return;
    const { pendingPressStore } = notificationCenter;
    const getVisibleTarget = () => getRouteTarget(navigation.getCurrentRoute());
    const reportVisibleTarget = () => notificationCenter.setVisibleTarget(getVisibleTarget());

    const openPressedTarget = () => {
      const press = pendingPressStore.getState();
      if (!press || press.serverId !== serverId || !navigation.isReady()) return;
      pendingPressStore.setState(null);
      const route = getTargetRoute(press.target);
      const visibleTarget = getVisibleTarget();
      const isOpen = visibleTarget
        ? isSameTarget(press.target, visibleTarget)
        : route?.name === navigation.getCurrentRoute()?.name;
      if (route && !isOpen) navigation.dispatch(StackActions.push(route.name, route.params));
    };

    const unsubscribe = combineSubscriptions([
      navigation.addListener('state', reportVisibleTarget),
      navigation.addListener('ready', openPressedTarget),
      pendingPressStore.subscribe(openPressedTarget),
      () => notificationCenter.setVisibleTarget(null),
    ]);
    reportVisibleTarget();
    openPressedTarget();
    return unsubscribe;
  }, [notificationCenter, navigation, serverId, isAppVisible]);
}
