import { Image, type ImageContentFit } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppStores } from '../../src/hooks/useAppStores';

interface UserPictureProps {
  fileName: string;
  contentFit: ImageContentFit;
}

/** Fills its parent with a picture from `PictureStore`. */
export function UserPicture({ fileName, contentFit }: UserPictureProps): ReactNode {
  const { pictures } = useAppStores().services;
  return (
    <Image
      testID="user-picture"
      source={{ uri: pictures.getUri(fileName) }}
      alt=""
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
    />
  );
}
