import {useStore} from 'zustand';

import type {SharedFile} from '../../../src/app/services';
import type {BenchPhone} from '../phone/BenchPhone';

const downloadFile = ({name, mimeType, content}: SharedFile): void => {
  const href = URL.createObjectURL(new Blob([content], {type: mimeType}));
  Object.assign(document.createElement('a'), {href, download: name}).click();
  URL.revokeObjectURL(href);
};

/** What the app has handed to the clipboard and the share sheet. */
export const SharedItems = ({phone}: {phone: BenchPhone}) => {
  const {clipboardText, sharedFiles} = useStore(phone.app);
  if (clipboardText === null && sharedFiles.length === 0) {
    return null;
  }
  return (
    <ul className="list" aria-label="Shared by the app">
      {clipboardText !== null && (
        <li>
          <div>Clipboard</div>
          <code>{clipboardText}</code>
        </li>
      )}
      {sharedFiles.map((file, index) => (
        <li key={index}>
          <div>{file.name}</div>
          <button onClick={() => downloadFile(file)}>Download</button>
        </li>
      ))}
    </ul>
  );
};
