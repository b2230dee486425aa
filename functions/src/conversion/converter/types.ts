import type { DocumentKind, PackageReport, PageLink } from '@deckroam/domain';

export interface ConversionRequest {
  inputPath: string;
  /** Created if it does not exist. A failed conversion can leave images in it. */
  outputDirectory: string;
  signal?: AbortSignal;
  /** Called with 0 when the file has been opened, then after each page. */
  onProgress?: (convertedPageCount: number, pageCount: number) => void;
}

export interface PageImages {
  /** Absolute paths of WebP files. */
  imagePath: string;
  thumbnailPath: string;
}

export interface ConvertedPage extends PageImages {
  width: number;
  height: number;
  title: string;
  text: string;
  notes: string;
  links: PageLink[];
  /** The path of the page within its HTML5 package. */
  htmlPath?: string;
}

export interface ConvertedPackage {
  /** `path` is relative to the package's root, and `localPath` is absolute. */
  files: { path: string; localPath: string; contentType: string }[];
  scriptPaths: string[];
  report: PackageReport;
}

export interface ConvertedContent {
  warnings: string[];
  pages: ConvertedPage[];
  htmlPackage?: ConvertedPackage;
}

export interface ConvertedDocument extends ConvertedContent {
  kind: DocumentKind;
  /** The media type of the input file. */
  contentType: string;
}

/** Row-major RGB pixels. */
export interface Bitmap {
  width: number;
  height: number;
  pixels: Uint8Array<ArrayBuffer>;
}
