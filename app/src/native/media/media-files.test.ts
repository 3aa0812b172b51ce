import { mediaFiles } from './media-files';

it('lists a moved file by its path relative to the document directory', () => {
  mediaFiles.createDirectory('recitations/husary');
  mediaFiles.writeText('recitations/a.part', 'audio');

  mediaFiles.moveFile('recitations/a.part', 'recitations/husary/1.mp3');

  expect(mediaFiles.listPaths('recitations/husary')).toEqual(['recitations/husary/1.mp3']);
});

it('has no size, text or paths for what is absent', () => {
  const results = [
    mediaFiles.getByteCount('absent'),
    mediaFiles.readText('absent'),
    mediaFiles.listPaths('absent'),
  ];

  expect(results).toEqual([null, null, []]);
});

it('ignores the deletion of an absent file', () => {
  expect(() => mediaFiles.deleteFile('absent')).not.toThrow();
});
