import { eventBatchSchema } from '@/types/bridge'
import { nativeEventSchema } from '@/types/nativeEvent'
import examples from '../fixtures/nativeEvents.json'

// BridgeEncodingTest.kt asserts that Kotlin produces these same examples.

test.each(examples.events)(
  'example %#, a $type event, parses without a change',
  (event) => {
    expect(nativeEventSchema.parse(event)).toEqual(event)
  }
)

test('the examples cover every event type', () => {
  const expectedTypes = nativeEventSchema.options.flatMap(({ shape }) =>
    'options' in shape.type ? shape.type.options : [shape.type.value]
  )

  expect(new Set(examples.events.map(({ type }) => type))).toEqual(
    new Set(expectedTypes)
  )
})

test('the example batch parses without a change', () => {
  expect(eventBatchSchema.parse(examples.batch)).toEqual(examples.batch)
})
