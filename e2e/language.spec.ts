import { expect, test } from './support/fixtures';

test.use({ locale: 'es-MX' });

test('the picked language replaces that of the phone, also after a restart', async ({
  signedOutPhone: phone,
  company,
}) => {
  await phone.getButton('Idioma').click();
  await phone.page.getByRole('radio', { name: 'Português (Brasil)' }).click();
  await expect(phone.getField('Senha')).toBeVisible();

  await phone.launch();
  await phone.signIn(company.getUser('lead'));
  await expect(phone.getText('Nenhum evento neste dia')).toBeVisible();

  await phone.openTab('Settings');
  await phone.page.getByRole('button', { name: /^Idioma/ }).click();
  await phone.page.getByRole('radio', { name: 'O do celular' }).click();
  await expect(phone.getText('El del teléfono').first()).toBeVisible();
});
