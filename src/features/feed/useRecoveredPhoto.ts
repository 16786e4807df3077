import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { showErrorToast } from '@/components/query';
import { useServices } from '@/services';

/** Opens the composer with a photo that was taken while the system had ended the app. */
export function useRecoveredPhoto(): void {
  const { photos } = useServices();
  const navigation = useNavigation();
  useEffect(() => {
    photos.recoverPhoto().then((photo) => {
      if (photo) navigation.navigate('Composer', { photo });
    }, showErrorToast);
  }, [photos, navigation]);
}
