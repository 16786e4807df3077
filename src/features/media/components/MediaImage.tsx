import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useMediaSource } from '@/api/media';
import { Icon } from '@/components/ui';
import { useServices } from '@/services';
import { useIsOnline } from '@/sync';
import { createStyles } from '@/theme';

const FADE_IN_MS = 150;

interface MediaImageProps {
  /** A server URL, or the URI of a picked or stored file. */
  url: string;
  /** The accessible name. Omit it inside a control that has its own. */
  label?: string;
  contentFit?: 'cover' | 'contain';
  /** Must give the image its size. */
  style?: StyleProp<ViewStyle>;
}

function useDisplayUrl(url: string): string | undefined {
  const { files } = useServices();
  const isRemote = url.startsWith('/');
  const { data: localUri } = useQuery({
    queryKey: ['media', 'displayUri', url],
    queryFn: () => files.getDisplayUri(url),
    enabled: !isRemote,
    networkMode: 'always',
    staleTime: Infinity,
  });
  return isRemote ? url : localUri;
}

/** A photo over a placeholder. One that failed offline loads again when the network returns. */
export function MediaImage({
  url,
  label = '',
  contentFit = 'cover',
  style,
}: MediaImageProps): ReactElement {
  const styles = useStyles();
  const source = useMediaSource(useDisplayUrl(url));
  const isOnline = useIsOnline();
  const [failure, setFailure] = useState<{ url: string; wasOnline: boolean }>();
  const hasFailed = failure?.url === url && failure.wasOnline === isOnline;

  return (
    <View style={[styles.frame, style]}>
      {hasFailed && <Icon name="image-off-outline" size={28} color="outline" />}
      {source && !hasFailed && (
        <Image
          source={source}
          recyclingKey={url}
          accessibilityLabel={label}
          contentFit={contentFit}
          transition={FADE_IN_MS}
          onError={() => {
            setFailure({ url, wasOnline: isOnline });
          }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.skeleton,
  },
}));
