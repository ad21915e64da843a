// CommonJS, because the Tailwind and Expo configurations read it too.
const fixed = {
  brand: '#004225',
  brandDeep: '#00351e',
  onBrand: '#ffffff',
  accent: '#f5b301',
  onAccent: '#10221a',
  destructive: '#dc2626',
  hazard: '#ffd60a',
  mapMe: '#1a73e8',
  scrim: 'rgba(0, 0, 0, 0.45)',
};

const palettes = {
  light: {
    ...fixed,
    page: '#e8f2ec',
    card: '#ffffff',
    ink: '#10221a',
    muted: '#526058',
    faint: '#7c8b82',
    line: '#dbe7e0',
    fieldEdge: '#b4c4ba',
    disabled: '#d9dedb',
    brandEdge: fixed.brand,
    positive: '#0b6b3a',
    positiveFill: '#dff2e8',
    attention: '#9a4507',
    attentionFill: '#fef3dc',
    danger: '#b91c1c',
    dangerFill: '#fee9e8',
    mapEmpty: '#e9eeea',
    mapBorder: '#b7bcb7',
  },
  dark: {
    ...fixed,
    page: '#08140e',
    card: '#12241b',
    ink: '#e8f2ec',
    muted: '#9eb0a5',
    faint: '#6e8076',
    line: '#20382b',
    fieldEdge: '#456152',
    disabled: '#303e36',
    brandEdge: '#3f8f65',
    positive: '#6edba0',
    positiveFill: '#103824',
    attention: '#fcd34d',
    attentionFill: '#402c0c',
    danger: '#fca5a5',
    dangerFill: '#42181a',
    mapEmpty: '#26362d',
    mapBorder: '#4a5b51',
  },
};

const cssName = (name) => name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);

module.exports = { palettes, cssName };
