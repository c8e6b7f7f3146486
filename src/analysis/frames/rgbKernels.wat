;; SIMD loops over four-byte pixels, for rgbConverter.ts. Each may read and write up to 64 bytes past its end.
(module
  (memory (export "memory") 0)

  ;; Writes one byte a pixel: (first * w1 + second * w2 + third * w3 + bias) >> 15.
  (func (export "weigh")
    (param $from i32) (param $end i32) (param $to i32)
    (param $w1 i32) (param $w2 i32) (param $w3 i32) (param $bias i32)
    (local $outer v128) (local $middle v128) (local $biases v128) (local $lowBytes v128) (local $pixels v128)
    (local.set $outer
      (i32x4.splat (i32.or (i32.and (local.get $w1) (i32.const 0xffff)) (i32.shl (local.get $w3) (i32.const 16)))))
    (local.set $middle (i32x4.splat (i32.and (local.get $w2) (i32.const 0xffff))))
    (local.set $biases (i32x4.splat (local.get $bias)))
    (local.set $lowBytes (i16x8.splat (i32.const 0xff)))
    (loop $eightPixels
      (v128.store64_lane 0 (local.get $to)
        (i8x16.narrow_i16x8_u
          (local.tee $pixels
            (i16x8.narrow_i32x4_s
              (i32x4.shr_s
                (i32x4.add
                  (i32x4.add
                    (i32x4.dot_i16x8_s
                      (v128.and (local.tee $pixels (v128.load (local.get $from))) (local.get $lowBytes))
                      (local.get $outer))
                    (i32x4.dot_i16x8_s (i16x8.shr_u (local.get $pixels) (i32.const 8)) (local.get $middle)))
                  (local.get $biases))
                (i32.const 15))
              (i32x4.shr_s
                (i32x4.add
                  (i32x4.add
                    (i32x4.dot_i16x8_s
                      (v128.and (local.tee $pixels (v128.load offset=16 (local.get $from))) (local.get $lowBytes))
                      (local.get $outer))
                    (i32x4.dot_i16x8_s (i16x8.shr_u (local.get $pixels) (i32.const 8)) (local.get $middle)))
                  (local.get $biases))
                (i32.const 15))))
          (local.get $pixels)))
      (local.set $to (i32.add (local.get $to) (i32.const 8)))
      (br_if $eightPixels
        (i32.lt_u (local.tee $from (i32.add (local.get $from) (i32.const 32))) (local.get $end)))))

  ;; Writes the mean of each square of four pixels, from a row and the row that starts at $below.
  (func (export "halve")
    (param $from i32) (param $end i32) (param $below i32) (param $to i32)
    (local $left v128) (local $right v128)
    (loop $eightPixels
      (local.set $left (i8x16.avgr_u (v128.load (local.get $from)) (v128.load (local.get $below))))
      (local.set $right
        (i8x16.avgr_u (v128.load offset=16 (local.get $from)) (v128.load offset=16 (local.get $below))))
      (v128.store (local.get $to)
        (i8x16.avgr_u
          (i8x16.shuffle 0 1 2 3 8 9 10 11 16 17 18 19 24 25 26 27 (local.get $left) (local.get $right))
          (i8x16.shuffle 4 5 6 7 12 13 14 15 20 21 22 23 28 29 30 31 (local.get $left) (local.get $right))))
      (local.set $to (i32.add (local.get $to) (i32.const 16)))
      (local.set $below (i32.add (local.get $below) (i32.const 32)))
      (br_if $eightPixels
        (i32.lt_u (local.tee $from (i32.add (local.get $from) (i32.const 32))) (local.get $end))))))
