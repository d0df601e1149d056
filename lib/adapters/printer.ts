import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { PAGE_MARGIN_MM, POINTS_PER_MM } from '../documents/page';
import type { Printer } from '../services';
import { writeOutgoingFile } from './files';

const IOS_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

function toWholePoints(lengthMm: number): number {
  return Math.round(lengthMm * POINTS_PER_MM);
}

export const systemPrinter: Printer = {
  needsExplicitPages: Platform.OS === 'ios',
  async createPdf(html, { widthMm, heightMm }) {
    // iOS takes its margins from here, and Android from the document's @page rule.
    const margin = toWholePoints(PAGE_MARGIN_MM);
    const margins = { left: margin, right: margin, top: margin, bottom: margin };
    const { uri } = await printToFileAsync({
      html,
      width: toWholePoints(widthMm),
      height: toWholePoints(heightMm),
      margins,
      // Without it, Android scales the document by the system font size.
      textZoom: 100,
    });
    const file = new File(uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  },
  async print(pdf) {
    const uri = writeOutgoingFile(pdf);
    try {
      await printAsync({ uri });
      return 'printed';
    } catch (error) {
      return (error as { code?: string }).code === IOS_CANCELLED_CODE ? 'cancelled' : 'unavailable';
    }
  },
};
