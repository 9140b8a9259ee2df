import { createItem } from '../../dev/testing/factories';
import { createPlanRunner } from '../../dev/testing/planRunner';
import type { ActionContext, ActionPlan } from './action';
import { planSaveDispatch } from './dispatches';
import { planReportIncident } from './incidents';
import { planRegisterItem } from './registration';
import { validateText } from './validation';

describe('validateText', () => {
  it.each([
    ['NUL', '\0'],
    ['U+0085, which the server trims', '\u0085'],
    ['an unpaired surrogate', '\ud83c'],
  ])('treats %s as blank', (_name, text) => {
    expect(validateText(text, 1, 20)).toEqual({ kind: 'required' });
  });
});

describe('text with characters that the server rejects', () => {
  const text = 'Haze\0 machine \ud83c🎤\0';
  const expected = 'Haze machine 🎤';

  function planOperation(plan: (context: ActionContext) => ActionPlan<unknown>) {
    const runner = createPlanRunner({ items: [createItem()] });
    runner.runAction(plan);
    return runner.operations[0];
  }

  it('is saved without them in an item', () => {
    const form = { name: text, category: text, code: text, codeType: 'qr', isCase: false } as const;
    expect(planOperation((context) => planRegisterItem(context, form))?.items).toMatchObject([
      { name: expected, category: expected, qrCode: expected },
    ]);
  });

  it('is saved without them in a dispatch', () => {
    const entries = [{ itemId: 'item-1', method: 'qr' }] as const;
    const form = { destination: text, reason: text, expectedReturn: '2027-03-20', entries };
    expect(planOperation((context) => planSaveDispatch(context, form))?.movements).toMatchObject([
      { destination: expected, reason: expected },
    ]);
  });

  it('is saved without them in an incident', () => {
    const operation = planOperation((context) =>
      planReportIncident(context, {
        itemId: null,
        eventId: null,
        category: 'other',
        description: text,
        photoIds: [],
        sendToMaintenance: false,
      }),
    );
    expect(operation?.incidents).toMatchObject([{ description: expected }]);
  });
});
