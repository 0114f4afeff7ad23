import {CachesDirectoryPath, writeFile} from 'react-native-fs';
import Share from 'react-native-share';

import type {SharedFile} from '../app/services';

export const shareFile = async ({
  name,
  mimeType,
  content,
}: SharedFile): Promise<void> => {
  // The cache is never backed up, and is the only private directory that Share's FileProvider serves.
  const path = `${CachesDirectoryPath}/${name}`;
  await writeFile(path, content, 'utf8');
  await Share.open({
    url: `file://${path}`,
    type: mimeType,
    failOnCancel: false,
  });
};
