import { generatePhotos } from '@nearside/dev/sample-data/photos';
import { screen } from '@testing-library/react-native';
import { startPairedApp } from '../support/app';
import { pressButton } from '../support/gestures';

it('explains partial photo access on Home and extends it', async () => {
  const { phone } = await startPairedApp({
    prepare(simulatedPhone) {
      generatePhotos(simulatedPhone, 30);
      simulatedPhone.photoLibrary.setPartialAccess(true);
    },
  });
  expect(await screen.findByText('Only some photos are shared')).toBeOnTheScreen();

  await pressButton('Select more');

  expect(await phone.photoLibrary.listNewest(30)).toHaveLength(24);
});
