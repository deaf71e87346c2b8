import { Image, type ImageSource } from 'expo-image';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { bearerHeader, mediaUrl } from '../../api/api';
import { keptFileName } from '../../features/media/kept-path';
import { useAppState } from '../../hooks/useAppState';
import { useServices } from '../../providers/client-context';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/layout';
import { Icon } from './Icon';

interface Props {
  /** The server's path, or that of a photo that is still on this phone. */
  path: string;
  /** What a screen reader says. Leave it out where the words beside the photo say it. */
  label?: string;
  size?: 'thumb' | 'full';
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
  /** Receives the photo's width over its height, once it has loaded. */
  onShape?: (aspectRatio: number) => void;
}

function usePhotoSource(path: string, size: 'thumb' | 'full'): ImageSource {
  const { server, files } = useServices();
  const token = useAppState((state) => state.session?.token ?? null);
  return useMemo(() => {
    const fileName = keptFileName(path);
    if (fileName) return { uri: files.uriOf(fileName) };
    return { uri: `${mediaUrl(server, path)}?size=${size}`, headers: bearerHeader(token) };
  }, [server, files, token, path, size]);
}

export function Photo({ path, label = '', size = 'thumb', fit = 'cover', style, onShape }: Props): ReactNode {
  const source = usePhotoSource(path, size);
  const isOffline = useAppState((state) => state.isOffline);
  // A photo that failed gets a new key, and so another try, once there is a connection.
  const [failedPath, setFailedPath] = useState<string | null>(null);
  return (
    <View style={[styles.frame, style]}>
      <Icon name={isOffline ? 'cloud-offline-outline' : 'image-outline'} color={colors.fieldLine} />
      <Image
        key={String(failedPath === path && !isOffline)}
        onLoad={({ source: { width, height } }) => onShape?.(width / height)}
        onError={() => setFailedPath(path)}
        source={source}
        recyclingKey={path}
        contentFit={fit}
        accessible={label !== ''}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

/** A photo in the place of a row's icon well. */
export function Thumbnail({ path }: { path: string }): ReactNode {
  return <Photo path={path} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  thumbnail: { width: 48, height: 48, borderRadius: 14 },
});
