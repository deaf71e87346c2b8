import acceptance from '../../playwright.config';

export default { ...acceptance, testDir: '.', timeout: 600_000 };
