import type {Size} from '../geometry/point';
import type {ItemDocument} from '../item';
import type {MarkupContent} from './markupContent';

export interface MarkupPhoto {
  /** Relative to the document directory. */
  path: string;
  /** In pixels. */
  size: Size;
}

/** Returns null until a photo is chosen. */
export function getMarkupPhoto({
  photoPath,
  content,
}: ItemDocument<MarkupContent>): MarkupPhoto | null {
  return photoPath !== null && content.photoSize
    ? {path: photoPath, size: content.photoSize}
    : null;
}

export function setMarkupPhoto(
  document: ItemDocument<MarkupContent>,
  {path, size}: MarkupPhoto,
): ItemDocument<MarkupContent> {
  return {...document, photoPath: path, content: {...document.content, photoSize: size}};
}
