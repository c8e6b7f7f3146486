// Stands in for the style sheet, which only Metro can compile.
