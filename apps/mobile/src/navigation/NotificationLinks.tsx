import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { pathOfLink } from '@/device/localNotification';
import { useOpenedLink } from '@/state/openedLink';

/** Opens the screen that a tapped notification leads to. */
export function NotificationLinks(): null {
  const linkTo = useLinkTo();
  const { link } = useOpenedLink();
  useEffect(() => {
    if (!link) return;
    useOpenedLink.setState({ link: null });
    linkTo(pathOfLink(link));
  }, [link, linkTo]);
  return null;
}
