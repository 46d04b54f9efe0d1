import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

export interface PickedFile {
  uri: string;
  name: string;
  size?: number;
  mimeType?: string;
  /** Present in browsers only. */
  file?: Blob;
}

export async function pickDocument(mimeTypes: string[]): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ type: mimeTypes });
  return assets?.[0];
}

export async function pickImage(): Promise<PickedFile | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    quality: 0.7,
    // Makes iOS convert HEIC, which the server cannot decode.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const image = assets?.[0];
  return image && { ...image, name: image.fileName ?? 'image', size: image.fileSize };
}
