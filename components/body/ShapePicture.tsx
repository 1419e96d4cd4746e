import { Image, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SHAPE_IMAGES } from '../../assets/shapes';
import type { Sex } from '../../src/domain/body/bodyRecords';

interface ShapePictureProps {
  sex: Sex;
  shapeIndex: number;
  width: ImageStyle['width'];
}

/** Decorative: the text beside it describes the shape. */
export function ShapePicture({ sex, shapeIndex, width }: ShapePictureProps): ReactNode {
  return (
    <Image
      source={SHAPE_IMAGES[sex][shapeIndex]}
      alt=""
      aria-hidden
      contentFit="contain"
      style={[styles.picture, { width }]}
    />
  );
}

const styles = StyleSheet.create({ picture: { aspectRatio: 1 } });
