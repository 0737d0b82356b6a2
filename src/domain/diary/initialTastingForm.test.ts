import {buildBox, buildTasting} from '../../../dev/testing/builders';
import {
  buildRegisterCigar,
  buildTastingDraft,
} from '../../../dev/testing/diaryBuilders';
import {resolveInitialTastingForm} from './initialTastingForm';
import {convertToFormValues} from './tastingFormValues';

const savedTasting = buildTasting({id: 'saved'});

function resolveForm(request, sources = {}) {
  return resolveInitialTastingForm(request, {
    drafts: [],
    tastings: [savedTasting],
    boxes: [buildBox({id: 'box', registerCigarId: 'd4'})],
    registerCigars: [buildRegisterCigar({id: 'd4'})],
    newTastingId: 'new',
    now: 0,
    ...sources,
  });
}

describe('resolveInitialTastingForm', () => {
  it.each([
    [{registerCigarId: 'd4'}, null],
    [{boxId: 'box'}, 'box'],
  ])('prefills the cigar for %j', (request, expectedBoxId) => {
    expect(resolveForm(request).baseValues).toMatchObject({
      cigarName: 'Partagás Serie D No. 4',
      registerCigarId: 'd4',
      vitola: 'Robustos',
      boxId: expectedBoxId,
    });
  });

  it.each([
    [{}, 'latest'],
    [{shouldIgnoreDrafts: true}, 'new'],
    [{boxId: 'box'}, 'fromBox'],
    [{boxId: 'otherBox'}, 'new'],
    [{registerCigarId: 'd4'}, 'fromBox'],
    [{registerCigarId: 'otherCigar'}, 'new'],
    [{tastingId: 'fromBox'}, 'fromBox'],
  ])('opens for %j the tasting "%s"', (request, expectedTastingId) => {
    const drafts = [
      buildTastingDraft('saved', {line: 'An edit'}),
      buildTastingDraft('latest', {cigarName: 'Trinidad Reyes'}),
      buildTastingDraft('fromBox', {boxId: 'box', registerCigarId: 'd4'}),
    ];

    expect(resolveForm(request, {drafts}).tastingId).toBe(expectedTastingId);
  });

  it("does not apply another tasting's draft to an edit", () => {
    const drafts = [buildTastingDraft('other', {line: 'Other'})];

    expect(resolveForm({tastingId: 'saved'}, {drafts}).draft).toBeUndefined();
  });

  it('keeps a box link that was added after the draft of an edit', () => {
    const {draft} = resolveForm(
      {tastingId: 'saved'},
      {
        drafts: [
          buildTastingDraft(
            'saved',
            {line: 'An edit'},
            convertToFormValues(savedTasting),
          ),
        ],
        tastings: [{...savedTasting, boxId: 'box'}],
      },
    );

    expect(draft.values).toMatchObject({line: 'An edit', boxId: 'box'});
  });

  it('returns null for an unknown tastingId', () => {
    expect(resolveForm({tastingId: 'deleted'})).toBeNull();
  });
});
