import { useQuery } from '@tanstack/react-query';
import { Image, StyleSheet } from 'react-native';
import { palettes, radius } from '@/constants/theme';
import type { PickedFile } from '@/services/files/pick';
import { pictureQuery } from '@/services/files/picture';

function Preview({ uri }: { uri?: string }) {
  return <Image aria-label="Preview" source={{ uri }} resizeMode="contain" style={styles.image} />;
}

function UploadedPreview({ url }: { url: string }) {
  return <Preview uri={useQuery(pictureQuery(url)).data} />;
}

/** Shown on white in both themes, as the image will print. */
export function ImagePreview({ file }: { file: string | PickedFile }) {
  return typeof file === 'string' ? <UploadedPreview url={file} /> : <Preview uri={file.uri} />;
}

const styles = StyleSheet.create({
  image: { width: 96, height: 96, borderRadius: radius.control, backgroundColor: palettes.light.card },
});
