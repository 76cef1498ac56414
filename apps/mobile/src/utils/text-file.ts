export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}
