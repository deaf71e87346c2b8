import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { recoverInterruptedPhoto } from '../features/media/camera-recovery';
import { useServices } from '../providers/client-context';
import { openLink } from './open-link';

/** Opens the item of a tapped notification, and the screen of a photo that was being taken when the app was closed. */
export function useOpenFromOutside(): void {
  const services = useServices();
  const navigation = useNavigation();

  useEffect(() => services.push.onOpen((link) => openLink(navigation, link, true)), [services, navigation]);

  useEffect(() => {
    recoverInterruptedPhoto(services)
      .then((resume) => resume && navigation.dispatch(CommonActions.navigate(resume.screen, resume.params)))
      .catch(services.crashReports.record);
  }, [services, navigation]);
}
