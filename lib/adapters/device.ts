import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { UserError } from '../i18n';
import type { DeviceServices, OutgoingFile } from '../services';
import { documentFiles, pickFile, writeOutgoingFile } from './files';
import { deviceImages } from './images';
import { composeMail } from './mail';
import { systemPrinter } from './printer';

async function shareFile(file: OutgoingFile): Promise<void> {
  await shareAsync(writeOutgoingFile(file), { mimeType: file.mimeType, dialogTitle: file.name }).catch(() => {
    throw new UserError('sharing.shareFailed');
  });
}

async function openUrl(url: string): Promise<void> {
  await openURL(url).catch(() => {
    throw new UserError('sharing.noAppForLink', { target: url.replace(/^(mailto|tel):|\?.*$/g, '') });
  });
}

export function createDeviceServices(reportAddress: string): DeviceServices {
  return {
    files: documentFiles,
    printer: systemPrinter,
    images: deviceImages,
    composeMail,
    shareFile,
    pickFile,
    openUrl,
    reportAddress,
  };
}
