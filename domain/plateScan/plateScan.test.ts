import { createPlateMatcher, linesInGuide, type OcrLine, type TextFrame, watchPlates } from '.';

/** A line in the middle of the view, from left to right. */
const line = (text: string, y = 0.3, height = 0.4): OcrLine => ({ text, x: 0.15, y, width: 0.7, height });

describe('createPlateMatcher', () => {
  const match = createPlateMatcher(['KT19RVA', 'BO81SZ', '59X112345', 'А123ВС77', '2027', '4417', 'FLORIDA', 'V8']);

  test.each<[string, OcrLine[], string]>([
    [
      'among a state, a sticker and a slogan',
      [line('FLORIDA', 0.1, 0.15), line('2027', 0.1, 0.1), line('kt19·rva'), line('Sunshine State', 0.75, 0.1)],
      'KT19RVA',
    ],
    ['with look-alikes misread', [line('80B I52')], 'BO81SZ'],
    ['with a bolt read as a character', [line('KT19oRVA')], 'KT19RVA'],
    ["with its country's code", [line('GB KT19 RVA')], 'KT19RVA'],
    ['on two lines, given in any order', [line('123.45', 0.5, 0.3), line('59-X1', 0.2, 0.28)], '59X112345'],
    [
      'in two pieces side by side',
      [
        { ...line('RVA'), x: 0.55, width: 0.3 },
        { ...line('KT19'), width: 0.35 },
      ],
      'KT19RVA',
    ],
    ['that was registered in Cyrillic', [line('A123BC 77')], 'А123ВС77'],
  ])('opens a plate %s', (_, lines, plate) => expect(match(lines).open).toBe(plate));

  test.each<[string, OcrLine[]]>([
    ['a state or sticker that is also a plate', [line('FLORIDA', 0.1, 0.15), line('2027', 0.75, 0.1), line('HJW 930')]],
    ['part of a longer plate', [line('XLW-4417')]],
    ['a badge', [line('V8')]],
    ['no text', []],
  ])('opens nothing for %s', (_, lines) => expect(match(lines).open).toBeUndefined());

  test('only suggests a plate that differs by a real character, or lacks one', () => {
    expect(match([line('KT19 RVX')])).toEqual({ suggestions: ['KT19RVA'], read: 'KT19RVX' });
    expect(match([line('KT19 RV')])).toEqual({ suggestions: ['KT19RVA'], read: 'KT19RV' });
  });

  test("gives a stranger's plate as read", () =>
    expect(match([line('Ohio', 0.1, 0.15), line('hjw-930')])).toEqual({ suggestions: [], read: 'HJW930' }));

  test('never guesses between plates that differ only by look-alikes, and suggests at most three', () => {
    const { open, suggestions } = createPlateMatcher(['A812CD', 'AB12C0', 'ABI2CD', 'AB12CD'])([line('AB12 CD')]);
    expect(open).toBeUndefined();
    expect(suggestions).toEqual(['AB12CD', 'A812CD', 'AB12C0']);
  });
});

describe('watchPlates', () => {
  function answersTo(...readings: OcrLine[][]) {
    const watch = watchPlates(createPlateMatcher(['KT19RVA', 'MX70LPD']));
    return readings.map(reading => watch(reading));
  }
  const opened = (...lines: OcrLine[]) => answersTo(...lines.map(only => [only])).map(answer => answer?.open);

  test('opens only when two readings in a row agree', () => {
    expect(opened(line('KT19RVA'), line('MX70LPD'), line('KT19RVA'), line('KTI9RVA'))).toEqual([
      undefined,
      undefined,
      undefined,
      'KT19RVA',
    ]);
  });

  test('does not count a repeated result as a second reading', () => {
    expect(opened(line('KT19RVA'), line('KT19RVA'), line('KT19RVA', 0.31))).toEqual([undefined, undefined, 'KT19RVA']);
  });

  test('keeps its offer through blank and passing readings', () => {
    const answers = answersTo([line('HJW930')], [], [line('TOYOTA')], [line('PLE277')], [line('PLE 277')]);
    expect(answers.map(answer => answer?.read)).toEqual(['HJW930', undefined, undefined, undefined, 'PLE277']);
  });
});

describe('linesInGuide', () => {
  const framing = { view: { width: 360, height: 300 }, guide: { width: 300, height: 150 } };
  const box = (text: string, centreX: number, centreY: number) => ({ text, centreX, centreY, width: 300, height: 60 });
  const cropped = (frame: Partial<TextFrame>) =>
    linesInGuide({ width: 1280, height: 720, rotation: 0, screenRotation: 0, lines: [], ...frame }, framing);

  test.each([90, 270])(
    'measures an upright phone, whose sensor is turned by %d degrees, against the guide',
    rotation => {
      // 720 pixels fill 360 points, so the guide covers 600 by 300 pixels around (360, 640).
      const lines = [box('dealer', 360, 800), box('plate', 420, 610), box('next car', 40, 640)];
      const near = expect.closeTo;
      expect(cropped({ rotation, lines })).toEqual([
        { text: 'plate', x: near(0.35), y: near(0.3), width: near(0.5), height: near(0.2) },
      ]);
    },
  );

  test("leaves out what the view cuts from a landscape frame's sides", () => {
    const lines = [box('cut off', 1100, 360), box('plate', 980, 360)];
    expect(cropped({ lines }).map(({ text }) => text)).toEqual(['plate']);
  });

  test('turns the guide when a locked screen is held on its side', () => {
    const lines = [box('beside', 900, 360), box('below', 640, 620)];
    expect(cropped({ lines }).map(({ text }) => text)).toEqual(['beside']);
    expect(cropped({ lines, screenRotation: -90 }).map(({ text }) => text)).toEqual(['below']);
  });
});
